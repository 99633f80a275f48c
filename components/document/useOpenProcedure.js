import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { isProcedure } from '../../domain/checklist/documentItems.js';
import { closeProcedure, setOpenProcedure } from '../../store/procedures/openProcedureSlice.js';

/** Tells the strips and the paired device that the focused screen shows `document`, which may be null. */
export function useOpenProcedure(document) {
  const dispatch = useDispatch();
  const procedureId = document && isProcedure(document) ? document.id : null;

  useFocusEffect(
    useCallback(() => {
      if (!procedureId) return undefined;
      dispatch(setOpenProcedure(procedureId));
      return () => dispatch(closeProcedure(procedureId));
    }, [dispatch, procedureId]),
  );
}
