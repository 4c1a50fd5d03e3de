import { useColumns } from '@/components/grid/useColumns';

/** Returns the side padding that aligns a row with the tiles of the results. */
export function useSideMargins(): { paddingLeft: number; paddingRight: number } {
  const { paddingLeft, paddingRight } = useColumns(0);
  return { paddingLeft, paddingRight };
}
