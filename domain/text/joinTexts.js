/** Joins the texts that are present with a middle dot. */
export const joinTexts = (texts) => texts.filter(Boolean).join(' · ');
