import { LineSplitter, MAX_FRAME_LENGTH } from './line-splitter';

test('splits on CR or LF, skips empty lines and does not trim', () => {
  expect(new LineSplitter().push('\n 1G \rST\r\n\r\nrest')).toEqual([' 1G ', 'ST']);
});

test('buffers a bounded part of an unterminated line', () => {
  const splitter = new LineSplitter();
  for (let index = 0; index < 1000; index += 1) splitter.push('x'.repeat(1000));
  expect(splitter.bufferedLength).toBe(MAX_FRAME_LENGTH + 1);
});

test('drops the tail of an overlong line and keeps the next line', () => {
  const splitter = new LineSplitter();
  splitter.push('x'.repeat(1000));
  expect(splitter.push('ST,GS,+1kg\r\nST,GS,+2kg\r\n')).toEqual(['ST,GS,+2kg']);
});
