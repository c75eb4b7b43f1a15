/** Each family name is the PostScript name and the file name of one weight, which both platforms resolve. */
export const fontFamilies = {400: 'Inter-Regular', 500: 'Inter-Medium', 600: 'Inter-SemiBold', 700: 'Inter-Bold'};
