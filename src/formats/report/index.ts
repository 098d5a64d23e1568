export { describeReport } from './content/describeReport';
export { writePdf, type WrittenReport } from './pdf/writePdf';
