const viErrors: Record<string, string> = {
  invalid_email: 'Hãy nhập email hợp lệ, ví dụ linh@example.com.',
  code_incorrect: 'Mã chưa đúng. Hãy kiểm tra email mới nhất.',
  code_expired: 'Mã đã hết hiệu lực. Hãy gửi lại mã mới.',
  rate_limited: 'Bạn đã thử quá nhiều lần. Hãy thử lại sau.',
};

const vi = {
  title: 'Xoá tài khoản',
  warning: 'Việc xoá có hiệu lực ngay và không thể hoàn tác. Bạn sẽ mất:',
  losses: [
    'Góc máy, bài dự thi và toàn bộ ảnh',
    'Điểm, ví, chuỗi điểm danh và huy hiệu',
    'Quà, giải thưởng chưa gửi và vé quay thưởng',
    'Email, địa chỉ và thông báo',
  ],
  emailHint: 'Nhập email bạn dùng để đăng nhập. Deskglow sẽ gửi mã xác nhận.',
  sendCode: 'Gửi mã',
  formatCodeHint: (email: string) => `Mã đã được gửi tới ${email}.`,
  code: 'Mã 6 chữ số',
  confirm: 'Xoá vĩnh viễn tài khoản',
  restart: 'Gửi lại mã hoặc đổi email',
  resultTitle: 'Đã xong',
  resultMessage: 'Nếu email này có tài khoản Deskglow, tài khoản đó đã được xoá.',
  unexpectedError: 'Chưa gửi được mã. Hãy thử lại sau ít phút.',
  errors: viErrors,
};

const en: typeof vi = {
  title: 'Delete account',
  warning: 'Deletion is immediate and cannot be undone. You will lose:',
  losses: [
    'Your setups, entries and every photo',
    'Your points, wallet, streak and badges',
    'Unshipped gifts and prizes, and giveaway tickets',
    'Your email, addresses and notifications',
  ],
  emailHint: 'Enter the email that you sign in with. We’ll send it a code.',
  sendCode: 'Send code',
  formatCodeHint: email => `We sent a code to ${email}.`,
  code: '6-digit code',
  confirm: 'Delete my account',
  restart: 'Get a new code or change email',
  resultTitle: 'All done',
  resultMessage: 'If this email had a Deskglow account, it is now deleted.',
  unexpectedError: 'We couldn’t send the code. Try again in a few minutes.',
  errors: {
    invalid_email: 'Enter an email such as linh@example.com.',
    code_incorrect: 'That code isn’t right. Check the latest email.',
    code_expired: 'That code no longer works. Send a new one.',
    rate_limited: 'Too many attempts. Try again later.',
  },
};

export const texts = { vi, en };
