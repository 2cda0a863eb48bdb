import { flightsIn, type TracedFlight } from '@yawstring/domain/tracks/detector';
import { readIgc } from '@yawstring/domain/tracks/readIgc';
import type { Documents } from '../documents.ts';

const LARGEST_IGC_MB = 10;

/** The flights in a logger's file that the user picks; none when they cancel. It throws what to tell them. */
export async function pickIgcFlights(documents: Documents): Promise<TracedFlight[]> {
  const file = await documents.pick();
  if (!file) return [];
  if (file.size > LARGEST_IGC_MB * 2 ** 20)
    throw new Error(`This file is too large. An IGC file may have up to ${LARGEST_IGC_MB} MB.`);
  const flights = flightsIn(readIgc(await file.bytes()));
  if (flights.length === 0) throw new Error('This IGC file shows no takeoff.');
  return flights;
}
