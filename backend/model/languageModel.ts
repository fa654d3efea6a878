export type Prompt = { instructions: string; input: string; maxTokens: number };

export type LanguageModel = {
  /** Resolves to a whole, non-empty reply to the whole prompt, or rejects. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
};
