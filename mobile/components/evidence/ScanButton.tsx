import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useServerData';
import { useT } from '../../hooks/useWords';
import { prepareScanner } from '../../services/scanner';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Notice';
import { FullScreen } from './FullScreen';
import { Viewfinder } from './Viewfinder';

const PACK_CODES: BarcodeSettings = {
  barcodeTypes: ['datamatrix', 'ean13', 'ean8', 'upc_a', 'code128', 'qr'],
};

export function ScanButton({ onScan }: { onScan(code: string): void }): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const open = useAction(() => prepareScanner().then(() => setOpen(true)));

  function scanned({ raw, data }: BarcodeScanningResult): void {
    setOpen(false);
    // On Android, `data` loses the separators between a DataMatrix's fields.
    onScan((raw ?? data).slice(0, 1000));
  }

  return (
    <>
      <Failure error={open.error} />
      <Button
        className="grow"
        look="secondary"
        icon="barcode-outline"
        label={t('scan.action')}
        busy={open.isPending}
        onPress={open.mutate}
      />
      {isOpen && (
        <FullScreen label={t('scan.action')} onClose={() => setOpen(false)}>
          <Viewfinder
            hint={t('scan.hint')}
            barcodeScannerSettings={PACK_CODES}
            onBarcodeScanned={scanned}
          />
        </FullScreen>
      )}
    </>
  );
}
