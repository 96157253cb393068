import type { Goal, Level, Privacy, Slot, TrainingStyle } from '@liftkin/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ProfileDraft {
  displayName: string;
  goal: Goal | null;
  level: Level | null;
  preferredSlots: Slot[];
  styles: TrainingStyle[];
  helpsBeginners: boolean;
  bio: string;
}

/** What has been entered on each step, whether or not the server has it yet. */
interface Drafts {
  birthDate?: string;
  profile?: ProfileDraft;
  privacy?: Privacy;
}

const initialState: Drafts = {};

export const onboarding = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    stepEdited: (drafts, { payload }: PayloadAction<Drafts>) => ({ ...drafts, ...payload }),
    onboardingFinished: () => initialState,
  },
});

export const { stepEdited, onboardingFinished } = onboarding.actions;
