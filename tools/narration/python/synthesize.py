"""Reads a JSON array of {text, speed, outputPath} from stdin and writes 24 kHz float32 PCM."""

import json
import sys
from pathlib import Path

from hibari import Hibari


def phonemize_sentence(synthesizer: Hibari, text: str) -> str:
    # Text normalization would expand a sentence-final "no." to "number".
    phonemes = synthesizer.g2p(text, normalize_text=False)
    # At a low speed, a leading secondary stress mark becomes a glide: "It" sounds like "Yet".
    phonemes = phonemes.removeprefix("ˌ")
    # A repeated comma token extends the pause between clauses to about 350 ms.
    return phonemes.replace(",", ",,")


def main() -> None:
    # "heart" is the only voice included in the wheel. The others would trigger a download.
    synthesizer = Hibari(voice="heart")
    for request in json.load(sys.stdin):
        phonemes = phonemize_sentence(synthesizer, request["text"])
        samples = synthesizer.from_phonemes(phonemes, speed=request["speed"], seed=0)
        # The rename is atomic, so an interrupted run leaves no truncated cache entry.
        temporary_path = Path(request["outputPath"]).with_suffix(".tmp")
        samples.astype("<f4").tofile(temporary_path)
        temporary_path.replace(request["outputPath"])


if __name__ == "__main__":
    main()
