import { Semaphore } from 'async-mutex';

import { MODEL_TIMEOUT_MS } from '@/constants/backend';

import { ApiError } from '../errors';
import { MAX_RUNNING_MODEL_CALLS, MAX_WAITING_MODEL_CALLS } from '../limits';

import type { LanguageModel } from './languageModel';

/** Gives a model a short queue and a deadline. A call whose client has left gives up its turn. */
export function bounded(model: LanguageModel, timeoutMs = MODEL_TIMEOUT_MS): LanguageModel {
  const turns = new Semaphore(MAX_RUNNING_MODEL_CALLS);
  let admitted = 0;

  return {
    async complete(prompt, clientLeft) {
      if (admitted >= MAX_RUNNING_MODEL_CALLS + MAX_WAITING_MODEL_CALLS) throw new ApiError('busy');
      admitted++;
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), timeoutMs);
      const signal = AbortSignal.any([clientLeft, deadline.signal]);
      try {
        // Calls ahead in the queue have earlier deadlines, so the wait cannot outlast this one.
        return await turns.runExclusive(() => {
          signal.throwIfAborted();
          return model.complete(prompt, signal);
        });
      } catch (error) {
        throw signal.aborted ? new ApiError('model_timeout') : error;
      } finally {
        clearTimeout(timer);
        admitted--;
      }
    },
  };
}
