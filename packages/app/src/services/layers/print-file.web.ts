/** expo-print would print the page and not the PDF, so a browser only saves the file. */
export const printFile = undefined;
