export const selectOutdatedCount = () => 0;
