import {
  findFirstPrompt,
  findNextPrompt,
  findPreviousPrompt,
  findPromptAfterAnswer,
} from '../../../core/tracing/promptOrder';

function createSequence(...answeredCodes) {
  const landmarks = Object.fromEntries(answeredCodes.map((code) => [code, {point: {x: 0, y: 0}}]));
  return {codes: ['S', 'N', 'A', 'Me'], requiredCodes: ['S', 'N', 'A'], landmarks};
}

test('a tracing opens at its first missing landmark', () => {
  expect(findFirstPrompt(createSequence('S', 'A'))).toBe('N');
});

test('an answer skips landmarks that are already placed', () => {
  expect(findPromptAfterAnswer(createSequence('N'), 'S')).toBe('A');
});

test('the last answer returns to a required landmark that was passed over', () => {
  expect(findPromptAfterAnswer(createSequence('S', 'A'), 'Me')).toBe('N');
});

test('the last missing answer ends the tracing', () => {
  expect(findPromptAfterAnswer(createSequence('S', 'A', 'Me'), 'N')).toBeNull();
});

test('Next visits landmarks that are already placed', () => {
  expect(findNextPrompt(createSequence('N'), 'S')).toBe('N');
});

test('Next ends the tracing when only an optional landmark is missing', () => {
  expect(findNextPrompt(createSequence('S', 'N', 'A'), 'Me')).toBeNull();
});

test('Previous opens the last prompt from the end of the tracing', () => {
  expect(findPreviousPrompt(createSequence(), null)).toBe('Me');
});

test('the first prompt has no previous one', () => {
  expect(findPreviousPrompt(createSequence(), 'S')).toBeUndefined();
});
