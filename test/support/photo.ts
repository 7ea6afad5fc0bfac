import sharp from 'sharp';

export const blankImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
