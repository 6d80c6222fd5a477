import { useMemo, useState } from 'react';
import { countFreeSlots } from '../../domain/entitlement';
import type { ImportRow } from '../../domain/import/importPreview';
import { compareWithStored, type StoredRecords } from '../../domain/import/storedComparison';
import { useAppStore } from '../../hooks/appContext';

/** Selects every new row while they all fit. Otherwise the user picks the rows for the free slots. */
export function useRowSelection(importRows: ImportRow[], stored: StoredRecords) {
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const [choicesByRowNumber, setChoicesByRowNumber] = useState<Record<number, boolean>>({});

  const rows = useMemo(() => compareWithStored(importRows, stored), [importRows, stored]);
  const newRows = rows.filter(row => !row.isDuplicate);
  const freeSlotCount = countFreeSlots(stored.appliances.length, isUnlocked);
  const isOverLimit = newRows.length > freeSlotCount;
  const selectedRowNumbers = new Set(
    newRows
      .map(row => row.rowNumber)
      .filter(rowNumber => choicesByRowNumber[rowNumber] ?? !isOverLimit)
      .slice(0, freeSlotCount),
  );

  function toggleRow(rowNumber: number) {
    const { [rowNumber]: _previousChoice, ...otherChoices } = choicesByRowNumber;
    const isSelected = !selectedRowNumbers.has(rowNumber);
    // Only a departure from the default is kept, so unlocking selects a row that lost its slot.
    const isDefault = isSelected !== isOverLimit;
    setChoicesByRowNumber(isDefault ? otherChoices : { ...otherChoices, [rowNumber]: isSelected });
  }

  return {
    rows,
    newRowCount: newRows.length,
    duplicateCount: rows.length - newRows.length,
    freeSlotCount,
    isOverLimit,
    selectedRowNumbers,
    hasFreeSlot: selectedRowNumbers.size < freeSlotCount,
    toggleRow,
  };
}

export type RowSelection = ReturnType<typeof useRowSelection>;
