import type { FeedbackRequest } from '@disaster-warning/core';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { osName, osVersion } from 'expo-device';
import { api, failureOf } from '../services/api';
import { feedbackChanged, type Feedback } from '../store/feedback.slice';
import type { AppThunk } from '../store/store';

// The server stores an id once, so sending again after a lost answer is harmless.
const deliver =
  (feedback: Feedback): AppThunk<Promise<Feedback['state']>> =>
  async (dispatch) => {
    const state = await api.post('/feedback', feedback).then(
      () => 'sent' as const,
      (error: unknown) => (failureOf(error) === 'refused' ? 'failed' : 'queued'),
    );
    if (state !== 'queued') dispatch(feedbackChanged({ ...feedback, state }));
    return state;
  };

export const sendQueuedFeedback = (): AppThunk<Promise<unknown>> => (dispatch, getState) =>
  Promise.all(getState().feedback.flatMap((feedback) => (feedback.state === 'queued' ? dispatch(deliver(feedback)) : [])));

export const sendFeedback =
  (form: Pick<FeedbackRequest, 'category' | 'text' | 'includeDevice'>): AppThunk<Promise<Feedback['state']>> =>
  async (dispatch, getState) => {
    const about = {
      appVersion: Constants.expoConfig?.version ?? '',
      osVersion: form.includeDevice ? `${osName} ${osVersion}` : null,
    };
    const feedback: Feedback = { ...form, ...about, id: randomUUID(), createdAt: new Date().toISOString(), state: 'queued' };
    dispatch(feedbackChanged(feedback));
    return getState().status.online ? dispatch(deliver(feedback)) : 'queued';
  };
