let openDialogCount = 0;

/** Wraps a call that opens the gallery, the file picker or the share sheet, so that the app lock can allow for it. */
export async function trackSystemDialog<Result>(openDialog: () => Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await openDialog();
  } finally {
    openDialogCount -= 1;
  }
}

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}
