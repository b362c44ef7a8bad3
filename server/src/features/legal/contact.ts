import { html } from 'hono/html';
import type { PageContent } from '../../core/web-pages/layout.ts';
import type { Locale } from '../../platform/locale.ts';
import { type LegalDocument, renderLegalDocument } from './legal-document.ts';

const contactTopics: LegalDocument = {
  vi: {
    title: 'Liên hệ',
    sections: [
      [
        'Tài khoản, quà và giải thưởng',
        'Hãy viết cho ban quản trị từ email mà bạn dùng để đăng nhập, kèm tên người dùng và mã bài dự thi nếu có. Ban quản trị không bao giờ hỏi mã đăng nhập của bạn.',
      ],
      [
        'Nội dung vi phạm',
        'Cách nhanh nhất là bấm Báo cáo ngay trong ứng dụng. Nếu ảnh của bạn bị đăng khi chưa được phép, hãy gửi kèm liên kết chia sẻ.',
      ],
    ],
  },
  en: {
    title: 'Contact',
    sections: [
      [
        'Your account, gifts and prizes',
        'Write to staff from the email that you sign in with, and include your handle and any entry code. Staff never ask for your sign-in code.',
      ],
      [
        'Content that breaks the rules',
        'Report in the app is the quickest way. If your photo was posted without permission, send its share link.',
      ],
    ],
  },
};

export function renderContactPage(contactEmail: string, locale: Locale): PageContent {
  const { title, body } = renderLegalDocument(contactTopics, locale);
  return {
    title,
    body: html`${body} <a class="button" href="mailto:${contactEmail}">${contactEmail}</a>`,
  };
}
