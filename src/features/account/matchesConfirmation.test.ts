import { matchesConfirmation } from './matchesConfirmation';

it.each(['XÓA', 'XOÁ', 'XOA', 'xóa', ' Xoá ', 'XO\u0301A', 'xoa\u0341'])(
  'accepts %j for XOÁ',
  typedText => {
    expect(matchesConfirmation(typedText, 'XOÁ')).toBe(true);
  }
);

it.each(['', 'XO', 'XOÃ', 'XOAS'])('rejects %j for XOÁ', typedText => {
  expect(matchesConfirmation(typedText, 'XOÁ')).toBe(false);
});
