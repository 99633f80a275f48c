/** The files that the preview's file dialog offers. writeSampleFiles.js builds each. */
export const SAMPLE_FILES = [
  { name: 'sample-package.zip', title: 'Handbook package', icon: 'book-outline' },
  { name: 'sample-checklists.docx', title: 'Checklists in Word', icon: 'document-text-outline' },
  { name: 'sample-handbook.xlsx', title: 'Handbook in Excel', icon: 'grid-outline' },
  { name: 'sample-roster.ics', title: 'Roster, based in Vienna', icon: 'calendar-outline' },
  { name: 'sample-logbook.csv', title: 'Logbook of one year', icon: 'airplane-outline' },
];
