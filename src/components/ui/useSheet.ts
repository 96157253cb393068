import { useState } from 'react';

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

/** The props that hold a sheet open or shut, and the function that opens it. */
export function useSheet(): [SheetControl, () => void] {
  const [open, setOpen] = useState(false);

  return [{ open, onClose: () => setOpen(false) }, () => setOpen(true)];
}
