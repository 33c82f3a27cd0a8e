import type { Command } from 'commander';

export interface PipelineContext {
  now(): number;
}

/** Adds one verb to `npm run packages`. A thrown error's message is the line that the user reads. */
export type Verb = (program: Command, context: PipelineContext) => void;
