import type { Page } from '@playwright/test';

/** A contractor's list with a row of each outcome, once `KNOWN_CREW` has been imported. */
export const CONTRACTOR_LIST = `Cuadrilla Valle Verde, temporada de cerezas

Nombres;Apellidos;RUT;Ficha;Contratista;Pulsera;Teléfono
Lucía;Tapia Núñez;12345678-5;A-104;Valle Verde;;+56 9 5550 0101
Andrés;Muñoz;9.876.543-K;;;;+56 9 5550 0102
María José;Peña Araya;17.402.118-3;A-131;Valle Verde;04:9F:22:B1:5C:60:80;
Joaquín;Sepúlveda;18.221.905-7;A-132;Valle Verde;;
Camila;Fuentes;16.775.340-1;A-133;Valle Berde;;
Rosa;Quispe;;;;;
Ignacio;Bravo;17402118-3;A-134;Valle Verde;;
`;

export const KNOWN_CREW = 'Name,National ID\nLucía Tapia,12.345.678-5\nAndrés Muñoz,9876543K\n';

export function buildCrewList(workerCount: number): string {
  const rows = Array.from(
    { length: workerCount },
    (_, index) => `Picker ${index + 1},${10_000_000 + index}`,
  );
  return ['Name,National ID', ...rows].join('\n');
}

export async function uploadFile(page: Page, name: string, text: string): Promise<void> {
  await page.goto('/workers/import');
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  await page.locator('input[type=file]').setInputFiles(file);
}
