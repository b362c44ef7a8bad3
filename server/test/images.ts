import sharp from 'sharp';

export function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createFileForm(content, fileName = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new File([content], fileName));
  return form;
}
