import type { FeedbackForm, FeedbackFormKind, FeedbackItem } from './types';

/** Stored ratings refer to these ids, so new wording needs a new id. */
export const DEFAULT_FORM_ITEMS: Record<FeedbackFormKind, FeedbackItem[]> = {
  course: [
    { id: 'clarity', label: 'Clarity', statement: 'Ideas are explained clearly.' },
    {
      id: 'preparation',
      label: 'Preparation',
      statement: 'Classes are well prepared and on time.',
    },
    { id: 'pace', label: 'Pace', statement: 'The pace lets me keep up.' },
    { id: 'support', label: 'Support', statement: 'I get help when I have doubts.' },
    { id: 'fairness', label: 'Fair marking', statement: 'My work is marked fairly and promptly.' },
    { id: 'relevance', label: 'Relevance', statement: 'The course links theory to real problems.' },
  ],
  skills: [
    {
      id: 'problemSolving',
      label: 'Problem solving',
      statement: 'Breaks a new problem down and finds a way through.',
    },
    {
      id: 'practicalWork',
      label: 'Practical work',
      statement: 'Uses tools and equipment well in labs and projects.',
    },
    {
      id: 'communication',
      label: 'Communication',
      statement: 'Explains ideas clearly in speech and writing.',
    },
    { id: 'teamwork', label: 'Teamwork', statement: 'Shares the work and listens to others.' },
    { id: 'initiative', label: 'Initiative', statement: 'Asks questions and learns unprompted.' },
    { id: 'reliability', label: 'Reliability', statement: 'Hands in honest work on time.' },
  ],
};

export function getFormItems(
  kind: FeedbackFormKind,
  savedForm: FeedbackForm | null | undefined,
): FeedbackItem[] {
  return savedForm?.items ?? DEFAULT_FORM_ITEMS[kind];
}
