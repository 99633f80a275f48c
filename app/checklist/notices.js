export const CHECKLIST_NOTICES = {
  cgNeeded: () => ({ tone: 'caution', message: 'Enter a CG within the table first.' }),
};
