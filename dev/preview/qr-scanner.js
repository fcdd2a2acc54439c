/** @param {import('@/services/interfaces').QrScannerProps} props */
export function QrScanner({ onScan, onUnavailable }) {
  return (
    <form action={(formData) => onScan(formData.get('text'))} className="qr-scanner">
      <input required aria-label="QR code contents" name="text" placeholder="QR contents" />
      <button type="submit">Simulate scan</button>
      <button type="button" onClick={() => onUnavailable('permission_denied')}>
        Deny camera
      </button>
    </form>
  );
}
