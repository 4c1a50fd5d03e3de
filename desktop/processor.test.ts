import { createTextFields } from './processor';

test("text over the server's limit is cut between lines, with one box for each", () => {
  const line = { text: 'x'.repeat(999), box: [0, 0, 1, 1] as [number, number, number, number] };

  const { ocrText, ocrLineBoxes } = createTextFields(Array(101).fill(line));

  expect(ocrText).toHaveLength(99_999);
  expect(ocrLineBoxes).toHaveLength(100);
});
