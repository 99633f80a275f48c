import { DraftSheet } from '../../../components/DraftSheet.js';
import { useCloseDutyPrompt } from './useCloseDutyPrompt.js';

export function CloseDutySheet({ onClose }) {
  const prompt = useCloseDutyPrompt({ onEnded: onClose, onCancel: onClose });
  return <DraftSheet prompt={prompt} onClose={onClose} />;
}
