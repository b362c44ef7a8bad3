import { beforeEach, describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { createPost } from '../../../../dev/factories/feed.ts';
import { createStaff } from '../../../../dev/factories/users.ts';
import { createFileForm } from '../../../../test/images.ts';
import { createTestApp, DAY_MS, START_TIME } from '../../../../test/test-app.ts';
import { groupPosts } from '../../../platform/database/schema/feed.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

const HEADER = ['Posts', 'Member', 'Comments', 'Reactions', 'Views', 'Link'];
const ROWS = [
  ['Đi dây xong, "gọn" thật;\nmất hai ngày', 'Linh', 214, 1234, 9000, 'https://example.com/p/1'],
  ['Switch nào êm?', 'Tuấn', 3, 12, 400, 'https://example.com/p/2'],
];
const EXPECTED_POSTS = ROWS.map(([excerpt, , comments, likes, , permalink]) => ({
  excerpt,
  likes,
  comments,
  shares: null,
  permalink,
  postedAt: START_TIME,
}));

const toCsv = (rows, delimiter = ',', lineEnd = '\n') =>
  rows
    .map(row => row.map(cell => `"${String(cell).replaceAll('"', '""')}"`).join(delimiter))
    .join(lineEnd);
const toWorkbook = sheets => writeWorkbook(sheets.map(data => ({ data }))).toBuffer();
const createCsvWithLikes = likes => toCsv([HEADER, ROWS[0].with(3, likes), ROWS[1]]);
const CSV = toCsv([HEADER, ...ROWS]);

let staff;

beforeEach(async () => {
  staff = actAs(await createStaff(dependencies));
});

const importFile = content => staff.post('/staff/post-imports', createFileForm(content, 'a.csv'));
const previewFile = content => staff.post('/staff/post-imports/preview', createFileForm(content));
const listPosts = async () => (await guest.get('/feed?tab=hot')).body.items;

describe('file formats', () => {
  it.each([
    ['commas', CSV],
    ['semicolons', toCsv([HEADER, ...ROWS], ';')],
    ['tabs', toCsv([HEADER, ...ROWS], '\t')],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['a title row', `Top posts (last 28 days)\n\n${CSV}`],
    ['empty rows', toCsv([[], HEADER, [], ROWS[0], HEADER.map(() => ''), ROWS[1], []])],
    ['other header case', toCsv([HEADER.map(name => ` ${name.toUpperCase()}`), ...ROWS])],
    [
      'Vietnamese headers',
      toCsv([['Bài viết', 'Thành viên', 'Bình luận', 'Cảm xúc', 'Lượt xem', 'Liên kết'], ...ROWS]),
    ],
    ['other column order', toCsv([HEADER, ...ROWS].map(row => row.toReversed()))],
    ['decomposed diacritics', CSV.normalize('NFD')],
    ...['1.234', '1,234', '1 234', '1234.0'].map(likes => [
      `the count ${likes}`,
      createCsvWithLikes(likes),
    ]),
  ])('imports the same posts from a CSV file with %s', async (_name, content) => {
    await importFile(content);

    expect(await listPosts()).toMatchObject(EXPECTED_POSTS);
  });

  it('finds the sheet with the posts in a workbook', async () => {
    const dailyNumbers = [['Date', 'Posts', 'Comments', 'Reactions']];

    await importFile(await toWorkbook([dailyNumbers, [['Top posts'], HEADER, ...ROWS]]));

    expect(await listPosts()).toMatchObject(EXPECTED_POSTS);
  });
});

describe('preview', () => {
  it('marks the known posts and names the missing columns, without storing anything', async () => {
    await createPost(dependencies, { permalink: 'https://www.example.com/p/2/' });

    const { body } = await previewFile(CSV);

    expect(body).toMatchObject({
      posts: [
        { rowNumber: 2, isNew: true },
        { rowNumber: 3, isNew: false },
      ],
      missingColumns: ['shares'],
    });
    expect(await listPosts()).toHaveLength(1);
  });

  it('gives the row number and cause of each row that it skips', async () => {
    const { body } = await previewFile(`Posts,Link,Likes
Valid,https://example.com/p/1,1

No link,,1
Not HTTPS,http://example.com/p/3,1
,https://example.com/p/4,1
Fraction,https://example.com/p/5,1.5
Unquoted,https://example.com/p/6,1,234
Again,https://www.example.com/p/1/,1`);

    expect(body.errors.map(Object.values)).toEqual([
      [4, 'missing_link', ''],
      [5, 'invalid_link', 'http://example.com/p/3'],
      [6, 'missing_text', ''],
      [7, 'invalid_count', '1.5'],
      [8, 'extra_cells', '234'],
      [9, 'repeated_link', 'https://www.example.com/p/1/'],
    ]);
  });

  it('shortens a long text to 300 characters', async () => {
    const { body } = await previewFile(toCsv([HEADER, ROWS[0].with(0, '🎧'.repeat(400))]));

    expect(body.posts[0].excerpt).toBe(`${'🎧'.repeat(299)}…`);
  });
});

describe('importing again', () => {
  it('updates the counts and keeps the first import time', async () => {
    await importFile(CSV);
    clock.set(Date.parse(START_TIME) + DAY_MS);

    await importFile(createCsvWithLikes(2000));

    expect(await listPosts()).toMatchObject([{ likes: 2000, postedAt: START_TIME }, { likes: 12 }]);
  });

  it('keeps the text that staff wrote and a count that the file lacks', async () => {
    await createPost(dependencies, { permalink: ROWS[0][5], excerpt: 'By staff', shares: 7 });

    await importFile(CSV);

    expect((await listPosts())[0]).toMatchObject({ excerpt: 'By staff', likes: 1234, shares: 7 });
  });

  it('leaves hidden posts hidden', async () => {
    await importFile(CSV);
    await database.update(groupPosts).set({ hiddenAt: clock.now() });

    await importFile(CSV);

    expect(await listPosts()).toEqual([]);
  });

  it('stores each post once when two imports run together', async () => {
    await Promise.all([importFile(CSV), importFile(toCsv([HEADER, ...ROWS.toReversed()]))]);

    expect(await listPosts()).toMatchObject(EXPECTED_POSTS);
  });
});

describe('a failed import', () => {
  it.each([
    ['import_missing_link_column', CSV.replace('Link', 'Address')],
    ['import_missing_text_column', CSV.replace('Posts', 'Topic')],
    ['import_missing_header', ''],
    ['import_empty', toCsv([HEADER])],
    ['import_unclosed_quote', CSV.slice(0, -1)],
    ['import_unsupported_file', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
    ['import_unreadable', 'PK\x03\x04 truncated'],
    ['import_too_large', toCsv([HEADER, ...Array(501).fill(ROWS[1])])],
    ['payload_too_large', Buffer.alloc(2 * 1024 * 1024, 'a')],
  ])('returns %s and keeps the existing posts', async (expectedCode, content) => {
    const { id } = await createPost(dependencies);

    const { body } = await importFile(content);

    expect(body.code).toBe(expectedCode);
    expect(await listPosts()).toMatchObject([{ id }]);
  });

  it('refuses a small workbook whose used range is huge', async () => {
    const wideRow = [...Array(16_000).fill(null), 'stray'];
    const rows = [HEADER, wideRow, ...Array(20_000).fill(['x'])];

    expect((await importFile(await toWorkbook([rows]))).body.code).toBe('import_too_large');
  });
});
