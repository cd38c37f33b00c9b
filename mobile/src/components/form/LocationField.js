import { MAX_VERIFIED_ACCURACY_M } from '@pheri/domain/attendance/listUnverifiedCauses.js';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext.js';
import { describeError } from '../../locales/describeError.js';
import { AppButton } from '../AppButton.js';
import { Notice } from '../Notice.js';

// About one metre.
const COORDINATE_DIGIT_COUNT = 5;

/** Sets the fields `latName` and `lngName` of the enclosing form to the phone's position. */
export function LocationField({ latName = 'lat', lngName = 'lng' }) {
  const { t } = useTranslation();
  const { location, links } = useServices();
  const { setValue } = useFormContext();
  const coordinates = useWatch({ name: [latName, lngName] });
  const [{ accuracyM, error }, setLastAttempt] = useState({});

  function setPosition(position) {
    setValue(latName, position.lat, { shouldDirty: true });
    setValue(lngName, position.lng, { shouldDirty: true });
    setLastAttempt({ accuracyM: position.accuracyM });
  }

  async function readPosition() {
    try {
      setPosition(await location.getPosition());
    } catch (locationError) {
      setLastAttempt({ error: locationError });
    }
  }

  return (
    <>
      {coordinates.includes(null) ? (
        <Notice icon="map-marker-off-outline" message={t('settings.location.none')} />
      ) : (
        <Notice
          tone="success"
          icon="map-marker-check-outline"
          message={coordinates.map((value) => value.toFixed(COORDINATE_DIGIT_COUNT)).join(', ')}
        >
          <AppButton
            mode="text"
            label={t('common.remove')}
            onPress={() => setPosition({ lat: null, lng: null })}
          />
        </Notice>
      )}
      {accuracyM > MAX_VERIFIED_ACCURACY_M && (
        <Notice
          tone="warning"
          message={t('settings.location.imprecise', { accuracyM: Math.round(accuracyM) })}
        />
      )}
      {error && (
        <Notice tone="error" message={describeError(t, error)}>
          {error.code === 'LOCATION_PERMISSION_DENIED' && (
            <AppButton
              mode="text"
              label={t('settings.links.Settings')}
              onPress={links.openSettings}
            />
          )}
        </Notice>
      )}
      <AppButton icon="crosshairs-gps" label={t('settings.location.use')} onPress={readPosition} />
    </>
  );
}
