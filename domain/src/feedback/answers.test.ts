import { createCompleteFeedbackSchema } from './answers';

const schema = createCompleteFeedbackSchema([{ id: 'pace' }], []);
const input = { courseId: 'course', confidences: [], comment: '' };

test('requires an answer to each question', () => {
  expect(() => schema.validateSync({ ...input, ratings: [{ id: 'removed', rating: 2 }] })).toThrow(
    'Choose a rating from 1 to 5.',
  );
});

test('drops the answer to a question that was removed while the form was open', () => {
  const ratings = [
    { id: 'removed', rating: 2 },
    { id: 'pace', rating: 4 },
  ];

  expect(schema.validateSync({ ...input, ratings }).ratings).toEqual([{ id: 'pace', rating: 4 }]);
});
