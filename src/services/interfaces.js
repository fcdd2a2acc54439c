/**
 * The services that need a device. `index.js` hands native adapters to `<App>`; the preview and the tests hand in fakes.
 *
 * @typedef {object} Services
 * @property {Transport} transport
 * @property {SecureStorage} secureStorage
 * @property {KeyValueStorage} keyValueStorage
 * @property {Biometrics} biometrics
 * @property {PushService} push
 * @property {NotificationPermission} notificationPermission
 * @property {Connectivity} connectivity
 * @property {AppStateService} appState
 * @property {FilePicker} filePicker
 * @property {ShareService} share
 * @property {{ setText: (text: string) => void }} clipboard
 * @property {{ getTimeZone: () => string, uses24HourClock: () => boolean }} locale
 * @property {Device} device
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {import('react').ComponentType<QrScannerProps>} QrScanner
 * @property {import('react').ComponentType<PdfViewerProps>} PdfViewer
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} Transport
 * @property {string} apiUrl Absolute URL of the server, without a trailing slash.
 * @property {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 * @property {typeof import('socket.io-client').io} createSocket
 */

/**
 * The Keychain or Keystore. On iOS its entries survive a reinstall.
 *
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * Unencrypted storage that an uninstall erases. Callers encrypt sensitive values.
 *
 * @typedef {SecureStorage} KeyValueStorage
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'faceId' | 'touchId' | 'biometrics' | null>} getType `null` when none is enrolled.
 * @property {(options: { promptMessage: string, cancelLabel: string }) => Promise<boolean>} authenticate Resolves to
 *   `false` on cancellation, failure and lockout.
 */

/**
 * @typedef {object} Push
 * @property {string} title
 * @property {{ notificationId: string, kind: string, refId: string, linkId: string | null }} data
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<{ status: 'registered', token: string } | { status: 'unavailable' }>} register
 * @property {(handler: (push: Push) => void) => Unsubscribe} onReceive
 * @property {(handler: (push: Push) => void) => Unsubscribe} onOpen A tap that precedes the first subscription is
 *   delivered to the first handler.
 */

/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */

/**
 * @typedef {object} NotificationPermission
 * @property {() => Promise<PermissionStatus>} getStatus
 * @property {() => Promise<PermissionStatus>} request
 */

/**
 * @typedef {object} Connectivity
 * @property {(handler: (isOnline: boolean) => void) => Unsubscribe} subscribe Reports the current value, then changes.
 */

/** @typedef {'active' | 'inactive' | 'background'} AppStateValue */

/**
 * @typedef {object} AppStateService
 * @property {() => AppStateValue} getState
 * @property {(handler: (state: AppStateValue) => void) => Unsubscribe} subscribe
 */

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number | null} sizeBytes `null` when the provider does not report a size.
 * @property {unknown} formDataValue The value to pass to `FormData.append`; it carries the file name.
 * @property {() => Promise<void>} release Deletes the picker's temporary copy.
 */

/**
 * Each function resolves to `null` on cancellation, and rejects with an error whose `code` is `permission_denied` or
 * `picker_failed`.
 *
 * @typedef {object} FilePicker
 * @property {() => Promise<PickedFile | null>} takePhoto
 * @property {() => Promise<PickedFile | null>} pickPhoto
 * @property {() => Promise<PickedFile | null>} pickDocument
 */

/**
 * @typedef {object} ShareDownloadOptions
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {string} fileName
 * @property {string} mimeType
 * @property {(loadedBytes: number) => void} onProgress
 * @property {AbortSignal} signal
 */

/**
 * Both functions resolve to `false` when the user dismisses the share sheet.
 *
 * @typedef {object} ShareService
 * @property {(text: string) => Promise<boolean>} shareText
 * @property {(options: ShareDownloadOptions) => Promise<boolean>} shareDownload Streams `url` to a temporary file,
 *   shares it and deletes it. Rejects with an error that has the HTTP `status`, or else the `code` `network_error`,
 *   `timeout` (15 s without progress) or `cancelled`.
 */

/**
 * @typedef {object} Device
 * @property {() => string} getName A model name for the list of signed-in devices.
 * @property {(url: string) => Promise<boolean>} openUrl Resolves to `false` when no installed app handles `url`.
 * @property {() => Promise<void>} openSettings Opens this app's page in the system settings.
 */

/**
 * The picker is open while it is mounted. Its dates are wall-clock values in the device's time zone.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {(value: Date) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * Fills its parent and requests the camera permission when mounted.
 *
 * @typedef {object} QrScannerProps
 * @property {(text: string) => void} onScan Can fire repeatedly for one code.
 * @property {(reason: 'permission_denied' | 'no_camera') => void} onUnavailable
 */

/**
 * Fills its parent and renders from memory.
 *
 * @typedef {object} PdfViewerProps
 * @property {string} base64
 * @property {() => void} onError
 */

export {};
