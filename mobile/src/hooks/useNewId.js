import { useState } from 'react';
import { useServices } from '../context/RuntimeContext.js';

/** Returns an id that lasts as long as the screen, so that saving twice cannot make two records. */
export function useNewId() {
  const [id] = useState(useServices().createId);
  return id;
}
