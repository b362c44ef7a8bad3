import type { LegalDocument } from './legal-document.ts';

export const privacyPolicy: LegalDocument = {
  vi: {
    title: 'Chính sách quyền riêng tư',
    sections: [
      [
        'Dữ liệu được lưu',
        'Email, tên người dùng, ngôn ngữ, ảnh và hoạt động của bạn trong ứng dụng; họ tên, số điện thoại và địa chỉ mà bạn nhập để dự thi hoặc nhận quà; mã thông báo của thiết bị nếu bạn cho phép.',
      ],
      [
        'Ai xem được',
        'Tên người dùng, ảnh đại diện, điểm, huy hiệu, góc máy, vé quay thưởng và bài dự thi đã duyệt là công khai. Họ tên, số điện thoại, ghi chú dự thi và địa chỉ chỉ có bạn và ban quản trị xem được. Đơn vị vận chuyển nhận thông tin cần thiết để giao quà.',
      ],
      ['Ảnh', 'Vị trí và mọi siêu dữ liệu khác được xoá khỏi ảnh ngay khi tải lên.'],
      [
        'Không theo dõi',
        'Deskglow không có quảng cáo, không dùng công cụ phân tích của bên thứ ba và không bán dữ liệu.',
      ],
      [
        'Tải dữ liệu của bạn',
        'Trong thẻ Tôi, chọn Xuất dữ liệu để nhận một tệp JSON gồm những gì Deskglow lưu về bạn, kèm liên kết tới ảnh.',
      ],
      [
        'Xoá tài khoản',
        'Bạn có thể xoá tài khoản trong thẻ Tôi, hoặc qua liên kết Xoá tài khoản ở cuối trang này. Email, họ tên, số điện thoại, địa chỉ, góc máy, bài dự thi, tim, huy hiệu, câu trả lời đố vui và thông báo bị xoá ngay. Ảnh ngừng hiển thị ngay và tệp ảnh bị xoá sau vài phút. Quà và giải thưởng chưa gửi bị huỷ.',
      ],
      [
        'Những gì còn lại sau khi xoá',
        'Tên người dùng được giữ 30 ngày để không ai mạo danh bạn. Lịch sử điểm, đơn quà và giải thưởng (không kèm địa chỉ), vé quay thưởng, thứ hạng cuộc thi, điểm đố vui trong top 10, báo cáo bạn đã gửi và các quyết định của ban quản trị (không kèm lý do) được giữ ở dạng ẩn danh, để sổ sách khớp và các kết quả cũ vẫn kiểm chứng được.',
      ],
      [
        'Mã băm của email',
        'Deskglow chỉ giữ một mã băm có khoá (HMAC) của email trong hai trường hợp. Nếu tài khoản đang bị tạm khoá, mã được giữ đến khi lệnh khoá được gỡ, để việc đăng ký lại không xoá lệnh khoá. Nếu bạn có vé trong một đợt quay thưởng đang mở, mã được giữ đến khi đợt đó kết thúc, để không ai nhận vé hai lần. Mã này không được dùng cho việc gì khác.',
      ],
    ],
  },
  en: {
    title: 'Privacy policy',
    sections: [
      [
        'What we store',
        'Your email, handle, language, photos and activity in the app; the name, phone number and address that you enter for a contest or a delivery; and your device’s notification token if you allow it.',
      ],
      [
        'Who sees it',
        'Your handle, avatar, points, badges, setups, giveaway tickets and approved entries are public. Only you and staff see your name, phone number, entry notes and addresses. A carrier receives what it needs to deliver a gift.',
      ],
      ['Photos', 'Location and all other metadata are removed from a photo when you upload it.'],
      ['No tracking', 'Deskglow has no advertising or third-party analytics, and sells no data.'],
      [
        'Exporting your data',
        'On the Me tab, Export my data gives you a JSON file of what Deskglow stores about you, with links to your photos.',
      ],
      [
        'Deleting your account',
        'Delete your account on the Me tab, or through Delete account at the bottom of this page. Your email, name, phone number, addresses, setups, entries, hearts, badges, quiz answers and notifications are deleted at once. Your photos disappear at once, and their files are deleted within minutes. Unshipped gifts and prizes are cancelled.',
      ],
      [
        'What remains afterwards',
        'Your handle is reserved for 30 days, so that nobody can pose as you. Points history, gift and prize orders (without the address), giveaway tickets, contest ranks, top-10 quiz scores, and reports that you sent and staff decisions (without their reasons) remain anonymously, so that the accounts add up and past results can still be verified.',
      ],
      [
        'A hash of your email',
        'Deskglow keeps a keyed hash (HMAC) of your email in two cases only. If your account is suspended, it is kept until the suspension is lifted, so that registering again does not lift it. If you hold tickets in an open giveaway, it is kept until that giveaway ends, so that nobody gets tickets twice. It is used for nothing else.',
      ],
    ],
  },
};
