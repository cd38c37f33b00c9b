import { getStateCode } from '@pheri/domain/common/gstin.js';
import { STATE_NAMES } from '@pheri/domain/common/states.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from './BoundField.js';
import { RecordSelectField } from './RecordSelectField.js';

const STATES = Object.entries(STATE_NAMES).map(([id, name]) => ({ id, name }));

/** Edits `gstin` and `stateCode` in the enclosing form. A GSTIN determines the state. */
export function GstFields() {
  const { t } = useTranslation();
  const gstin = useWatch({ name: 'gstin' })?.trim();
  const stateName = STATE_NAMES[getStateCode({ gstin })];

  return (
    <>
      <BoundField
        name="gstin"
        label={t('auth.gstin')}
        hint={stateName && t('settings.gstinState', { stateName })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!gstin && (
        <BoundField
          name="stateCode"
          as={RecordSelectField}
          label={t('settings.state')}
          records={STATES}
          isClearable
        />
      )}
    </>
  );
}
