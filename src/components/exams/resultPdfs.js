// The documents of tests and exams. Cards are Pro, and sheets are not.
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { readExamResults } from '@/data/exams/examResults.js';
import { readExamCards, readResultCards } from '@/data/exams/resultCards.js';
import { readRanking } from '@/data/exams/tests.js';
import { cardPhotos } from '@/pdf/cardBlocks.js';
import { examCardsPdf } from '@/pdf/examCards.js';
import { rankingPdf } from '@/pdf/ranking.js';
import { resultCardsPdf } from '@/pdf/resultCards.js';
import { resultSheetPdf } from '@/pdf/resultSheet.js';
import { confirmUnmarked } from './examQuestions.jsx';

const CARDS = { proFeature: 'resultCards', photosOf: cardPhotos };

export const RANKING_PDF = { read: readRanking, render: rankingPdf };
export const TEST_CARDS_PDF = { ...CARDS, read: readResultCards, render: resultCardsPdf };
export const RESULT_SHEET_PDF = { read: readExamResults, render: resultSheetPdf };
export const EXAM_CARDS_PDF = { ...CARDS, read: readExamCards, render: examCardsPdf };

/** `which` has the `examId`, and may narrow it by `classId` and `studentId`. */
export function useExamCardsButton(which) {
  return usePdfButton(EXAM_CARDS_PDF, which, { before: () => confirmUnmarked(which) });
}
