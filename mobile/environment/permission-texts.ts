/**
 * The texts of iOS's permission prompts. The app never requests location on iOS, but the App Store
 * requires a text for it because expo-location is linked.
 */
export const permissionTexts = {
  en: {
    NFCReaderUsageDescription: 'Yieldband reads wristbands to identify workers.',
    NSBluetoothAlwaysUsageDescription: 'Yieldband connects to your scale to read weights.',
    NSCameraUsageDescription: "Yieldband scans the QR code on workers' cards.",
    NSLocationWhenInUseUsageDescription: 'Yieldband does not use your location on iPhone.',
  },
  es: {
    NFCReaderUsageDescription: 'Yieldband lee pulseras para identificar a los trabajadores.',
    NSBluetoothAlwaysUsageDescription: 'Yieldband se conecta a tu balanza para leer el peso.',
    NSCameraUsageDescription: 'Yieldband escanea el código QR de las tarjetas de los trabajadores.',
    NSLocationWhenInUseUsageDescription: 'Yieldband no usa tu ubicación en el iPhone.',
  },
  pt: {
    NFCReaderUsageDescription: 'O Yieldband lê pulseiras para identificar os trabalhadores.',
    NSBluetoothAlwaysUsageDescription: 'O Yieldband se conecta à sua balança para ler o peso.',
    NSCameraUsageDescription: 'O Yieldband lê o código QR dos cartões dos trabalhadores.',
    NSLocationWhenInUseUsageDescription: 'O Yieldband não usa a sua localização no iPhone.',
  },
};
