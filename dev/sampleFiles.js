/** The files that the preview's file dialog offers. writeSampleFiles.js builds each. */
export const SAMPLE_FILES = [
  { name: 'sample-package.zip', title: 'Handbook package', icon: 'book-outline' },
];
