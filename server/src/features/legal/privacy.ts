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
    ],
  },
};
