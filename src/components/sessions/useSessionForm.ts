import { sessionFields, startTimeProblem, type GymLabel } from '@liftkin/domain';
import { z } from 'zod';
import { useForm } from '../../utils';

export interface SessionDraft {
  gym: GymLabel | undefined;
  gymId: string;
  startsAt: string;
  durationMin: number;
  focus: string;
  inviteeIds: string[];
}

const schema = sessionFields.extend({
  startsAt: sessionFields.shape.startsAt.superRefine((startsAt, field) => {
    const problem = startTimeProblem(new Date(startsAt), new Date());
    if (problem) field.addIssue(problem);
  }),
});

export function useSessionForm(
  start: Omit<SessionDraft, 'gymId'>,
  onSubmit: (fields: z.output<typeof schema>) => unknown,
) {
  const initialValues: SessionDraft = { ...start, gymId: start.gym?.id ?? '' };

  return useForm({ schema, initialValues, onSubmit });
}
