import { MAX_NAME_LENGTH } from '@pheri/domain/common/limits.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeViewfinder } from './BarcodeViewfinder.js';
import { BottomSheet } from './BottomSheet.js';
import { TextField } from './form/TextField.js';
import { IconAction } from './IconAction.js';
import { ScrollBody } from './ScrollBody.js';

/**
 * A sheet that calls `onScan(code)` for a code that is scanned or typed; render it only while it is
 * open. `children` show the outcome below the camera.
 */
export function BarcodeScanner({ onScan, onClose, children }) {
  const { t } = useTranslation();
  const [typedCode, setTypedCode] = useState('');
  // The camera reports a code several times a second for as long as it is in view.
  const lastCodeRef = useRef(null);

  function reportCode(text) {
    const code = text.trim();
    if (!code || code === lastCodeRef.current) return;
    lastCodeRef.current = code;
    onScan(code);
  }

  return (
    <BottomSheet title={t('products.scanner.title')} onClose={onClose}>
      <ScrollBody>
        <BarcodeViewfinder onRead={reportCode} />
        {children}
        <TextField
          label={t('products.scanner.typeCode')}
          value={typedCode}
          onChange={setTypedCode}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => reportCode(typedCode)}
          endAction={
            <IconAction
              icon="arrow-right"
              tone="brand"
              label={t('products.scanner.useCode')}
              disabled={!typedCode.trim()}
              onPress={() => reportCode(typedCode)}
            />
          }
        />
      </ScrollBody>
    </BottomSheet>
  );
}
