import { findProductsByCode } from '@pheri/domain/products/barcodes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { joinDetails } from '../locales/joinDetails.js';
import { AppButton } from './AppButton.js';
import { BarcodeScanner } from './BarcodeScanner.js';
import { IconAction } from './IconAction.js';
import { ListRow } from './ListRow.js';
import { Notice } from './Notice.js';
import { RowGroup } from './RowGroup.js';

function ProductScanner({ products, onSelect, onCreate, onClose }) {
  const { t } = useTranslation();
  const [{ code, matches }, setScan] = useState({ code: null, matches: [] });
  const isUnknown = code !== null && matches.length === 0;

  function selectProduct(product) {
    onClose();
    onSelect(product);
  }

  function createProduct() {
    onClose();
    onCreate(code);
  }

  function handleScan(newCode) {
    const newMatches = findProductsByCode(products, newCode);
    if (newMatches.length === 1) selectProduct(newMatches[0]);
    else setScan({ code: newCode, matches: newMatches });
  }

  return (
    <BarcodeScanner onScan={handleScan} onClose={onClose}>
      {isUnknown && <Notice tone="warning" message={t('products.scanner.unknown', { code })} />}
      {isUnknown && onCreate && (
        <AppButton
          mode="filled"
          icon="plus"
          label={t('products.scanner.create')}
          onPress={createProduct}
        />
      )}
      {matches.length > 1 && <Notice message={t('products.scanner.shared')} />}
      <RowGroup>
        {matches.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={joinDetails(
              product.sku,
              product.mrpPaise && t('products.mrpValue', { mrpPaise: product.mrpPaise }),
              !product.active && t('common.inactive'),
            )}
            onPress={() => selectProduct(product)}
          />
        ))}
      </RowGroup>
    </BarcodeScanner>
  );
}

/**
 * The scan button of a SearchField. Calls `onSelect(product)` with the one of `products` that was
 * scanned. With `onCreate(code)`, an unknown code can be added as a new product.
 */
export function ScanAction(scannerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconAction
        icon="barcode-scan"
        tone="brand"
        label={t('products.scanner.title')}
        onPress={openScanner}
      />
      {isOpen && <ProductScanner {...scannerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
