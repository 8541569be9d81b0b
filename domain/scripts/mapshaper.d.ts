declare module 'mapshaper' {
  /** Runs `commands` on in-memory files and resolves with the output files by name. */
  export function applyCommands(
    commands: string,
    inputFiles: Record<string, unknown>,
  ): Promise<Record<string, Uint8Array>>;
}
