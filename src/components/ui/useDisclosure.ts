import { useState } from 'react';

import type { SheetControl } from './Sheet';

/** The open state of one sheet: call `open`, and spread `control` onto the sheet. */
export function useDisclosure(): { open: () => void; control: SheetControl } {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), control: { isOpen, onClose: () => setIsOpen(false) } };
}
