export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];
