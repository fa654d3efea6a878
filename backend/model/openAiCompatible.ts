import { z } from 'zod';

import { ApiError } from '../errors';

import type { LanguageModel } from './languageModel';

type ModelServer = { url: string; name: string; apiKey?: string };

const choiceSchema = z.object({
  finish_reason: z.string().nullable(),
  message: z.object({ content: z.string().nullable() }),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema]),
  usage: z.object({ prompt_tokens: z.number() }).optional(),
});
const overflowSchema = z.object({
  error: z.object({ type: z.literal('exceed_context_size_error') }),
});

/** No tokenizer joins two words, and Chinese or Japanese words are a few characters long. */
const AT_LEAST_A_TOKEN = /[\u3040-\u9fff]{1,4}|\d{1,3}|[^\s\d\u3040-\u9fff]+/g;
const SMALL_CONTEXTS = [2048, 4096, 8192];

/**
 * Ollama cuts a prompt down to its context and still answers 200. The signs are fewer tokens than
 * the prompt has words, or a count that sits on a context size which the prompt would overflow.
 */
function wasPromptCut(prompt: string, tokensRead: number): boolean {
  const fillsContext = SMALL_CONTEXTS.some((size) => Math.abs(size - tokensRead) <= 4);
  return (
    tokensRead < 0.8 * (prompt.match(AT_LEAST_A_TOKEN)?.length ?? 0) ||
    (fillsContext && prompt.length > 4 * tokensRead)
  );
}

/** A model server reads `<|im_end|>` or `[INST]` in a message as the chat's own structure. */
function withoutControlTokens(text: string): string {
  return text.replace(/<(?=[|｜/A-Za-z])|\[(?=\/?[A-Z_]{4,}\])/g, '$& ');
}

export function openAiCompatibleModel({ url, name, apiKey }: ModelServer): LanguageModel {
  const endpoint = `${url.replace(/(?:\/v1)?\/*$/, '')}/v1/chat/completions`;
  return {
    async complete({ instructions, input, maxTokens }, signal) {
      const response = await fetch(endpoint, {
        method: 'POST',
        redirect: 'error',
        signal,
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          model: name,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: withoutControlTokens(input) },
          ],
          max_tokens: maxTokens,
          temperature: 0,
          // Reasoning can use the whole budget. Ollama reads the first, llama-server the second.
          reasoning_effort: 'none',
          chat_template_kwargs: { enable_thinking: false },
        }),
      }).catch(() => {
        throw new ApiError('model_unreachable');
      });

      const body: unknown = await response.json().catch(() => null);
      if (overflowSchema.safeParse(body).success) throw new ApiError('model_truncated');
      const completion = completionSchema.safeParse(body).data;
      if (!response.ok || !completion) throw new ApiError('model_failed');

      const [{ finish_reason: finishReason, message }] = completion.choices;
      const tokensRead = completion.usage?.prompt_tokens ?? Infinity;
      if (finishReason === 'length' || wasPromptCut(instructions + input, tokensRead)) {
        throw new ApiError('model_truncated');
      }
      const reply = message.content?.trim();
      if (finishReason !== 'stop' || !reply) throw new ApiError('model_failed');
      return reply;
    },
  };
}
