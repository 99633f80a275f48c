import { Prompt } from '../../../components/Prompt.js';
import { useCloseDutyPrompt } from './useCloseDutyPrompt.js';

export function CloseDutySheet({ onClose }) {
  const prompt = useCloseDutyPrompt();
  return prompt && <Prompt {...prompt} onClose={onClose} />;
}
