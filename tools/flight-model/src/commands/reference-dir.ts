/** The folder of published data that may not be redistributed. Without it, the command ends here. */
export function referenceDirOrExit(task: string): string {
  const folder = process.env.REFERENCE_DIR;
  if (folder) return folder;
  console.log(`${task} skipped: REFERENCE_DIR is not set.`);
  process.exit(0);
}
