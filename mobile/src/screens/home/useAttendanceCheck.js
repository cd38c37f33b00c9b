import { useState } from 'react';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';

/**
 * Makes a check of `kind`, 'in' or 'out'. `attemptCheck` saves a verified one at once. An unverified
 * one waits as `unverified`, `{ intent, check }`, for `saveUnverified`, `attemptCheck` or `cancelCheck`.
 */
export function useAttendanceCheck(kind) {
  const { store } = useClient();
  const { location, createId, getNow } = useServices();
  const [state, setState] = useState({});

  async function attemptCheck() {
    setState({ isLocating: true });
    try {
      const position = await location.getPosition();
      const payload = { id: createId(), kind, at: getNow(), ...position };
      const intent = { entity: 'attendance', op: 'create', payload };
      const check = await store.previewItem(intent);
      if (check.verified) await store.saveItem(intent);
      setState(check.verified ? {} : { unverified: { intent, check } });
    } catch (error) {
      setState({ error });
    }
  }

  async function saveUnverified() {
    try {
      await store.saveItem(state.unverified.intent);
      setState({});
    } catch (error) {
      setState({ error });
    }
  }

  return { ...state, attemptCheck, saveUnverified, cancelCheck: () => setState({}) };
}
