import type { Command } from 'commander';

import type { Services } from '../services';

interface CommandContext {
  services: Services;
  args: string[];
  options: Record<string, unknown>;
  printLine: (line: string) => void;
}

export interface CommandDefinition {
  name: string;
  description: string;
  /** Declares the command's arguments and options. */
  configureCommand?: (command: Command) => void;
  runCommand: (context: CommandContext) => Promise<void>;
}
