import type { LegalDocument } from './legal-document.ts';

export const terms: LegalDocument = {
  vi: {
    title: 'Điều khoản sử dụng',
    sections: [
      [
        'Tài khoản',
        'Mỗi người dùng một tài khoản. Bạn phải đủ 16 tuổi hoặc được cha mẹ, người giám hộ đồng ý. Đừng chia sẻ mã đăng nhập với ai.',
      ],
      [
        'Nội dung của bạn',
        'Chỉ đăng ảnh do bạn chụp hoặc được phép sử dụng. Ảnh vẫn thuộc về bạn. Bạn cho phép Deskglow hiển thị ảnh trong ứng dụng và trên các trang chia sẻ, và cho phép người khác lưu bản có đóng dấu, cho đến khi bạn xoá ảnh.',
      ],
      [
        'Những điều không được phép',
        'Deskglow không chấp nhận nội dung vi phạm pháp luật, khiêu dâm, thù ghét, quấy rối hay spam, cũng như việc gian lận điểm hoặc dùng nhiều tài khoản. Bạn có thể báo cáo nội dung và chặn thành viên. Ban quản trị có thể ẩn nội dung và tạm khoá tài khoản vi phạm.',
      ],
      [
        'Điểm và quà',
        'Điểm chỉ đến từ hoạt động trong ứng dụng, không thể mua, chuyển nhượng hay quy đổi thành tiền. Quà có số lượng giới hạn và chỉ giao trong lãnh thổ Việt Nam.',
      ],
      [
        'Cuộc thi, quay thưởng và đố vui',
        'Tất cả đều miễn phí và theo thể lệ riêng. Người thắng có 30 ngày để nhận giải. Apple và Google không tài trợ và không liên quan đến các chương trình này.',
      ],
      [
        'Ngừng sử dụng',
        'Bạn có thể xoá tài khoản bất cứ lúc nào. Khi đó điểm và các phần quà chưa gửi sẽ bị huỷ.',
      ],
    ],
  },
  en: {
    title: 'Terms of use',
    sections: [
      [
        'Your account',
        'One account per person. You must be at least 16, or have the consent of a parent or guardian. Never share a sign-in code.',
      ],
      [
        'Your content',
        'Post only photos that you took or may use. They remain yours. Until you delete a photo, you allow Deskglow to show it in the app and on share pages, and others to save a watermarked copy.',
      ],
      [
        'What is not allowed',
        'Deskglow does not tolerate illegal, sexual, hateful or harassing content, spam, cheating for points or using several accounts. You can report content and block members. Staff may hide content and suspend accounts that break these terms.',
      ],
      [
        'Points and gifts',
        'Points come only from activity in the app. They cannot be bought, transferred or exchanged for money. Gifts are limited in stock and ship within Vietnam.',
      ],
      [
        'Contests, giveaways and quizzes',
        'All are free to join and follow their own rules. Winners have 30 days to claim a prize. Apple and Google are not sponsors and are not involved.',
      ],
      [
        'Leaving',
        'You can delete your account at any time. Your points and any unshipped gifts are then forfeited.',
      ],
    ],
  },
};
