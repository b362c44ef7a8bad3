import { captureScreens } from './captureScreens';

const EXPORT_WITH_ERRORS = `Posts;Comments;Reactions;Link
Góc hồng của mình sau ba tháng gom đồ.;9;52;https://example.com/p/1
Mới lên đời tai nghe, anh em cho xin ít nhạc để thử nhé.;87;1.234;https://example.com/p/101
Đèn màn hình loại nào không chói?;12;nhiều;https://example.com/p/102`;

captureScreens('feed', { path: 'feed' }, async ({ t, pressButton, pressTab, capture }) => {
  await capture('feed-latest');
  await pressTab(t('feed:tabs.hot'));
  await capture('feed-hot');
  await pressButton(t('actions.more'));
  await capture('feed-menu');
});

captureScreens(
  'post form',
  { role: 'staff', path: 'staff/feed' },
  async ({ t, pressButton, capture }) => {
    await capture('feed-staff');
    await pressButton(t('feed:form.createTitle'));
    await pressButton(t('feed:form.submit'));
    await capture('feed-form-errors');
    await pressButton(t('actions.close'));
    await pressButton('Đổi tông xanh cho năm mới.');
    await capture('feed-form-edit');
  }
);

captureScreens(
  'import',
  { role: 'staff', path: 'staff/feed' },
  async ({ page, t, pressButton, capture }) => {
    async function chooseFile(label, content) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(label);
      const file = { name: 'top-posts.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
      await (await fileChooser).setFiles(file);
    }

    await pressButton(t('feed:import.title'));
    await capture('feed-import');
    await chooseFile(t('feed:import.chooseFile'), 'Posts,Reactions\nDesk,4');
    await capture('feed-import-error');
    await chooseFile(t('feed:import.chooseAnother'), EXPORT_WITH_ERRORS);
    await capture('feed-import-preview');
  }
);
