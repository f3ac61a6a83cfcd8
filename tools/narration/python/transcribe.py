"""Reads float32 PCM from stdin and prints a JSON array with one transcript per sample range.

Usage: transcribe.py SAMPLE_RATE RANGES, where RANGES is a JSON array of {start, end}.
"""

import json
import os
import sys

import numpy as np
from moonshine_voice import ModelArch, Transcriber, get_model_path
from scipy.signal import resample_poly

MODEL_SAMPLE_RATE = 16_000
PADDING_SAMPLE_COUNT = MODEL_SAMPLE_RATE // 4
# The ranges are already utterances, so voice activity detection is disabled.
TRANSCRIBER_OPTIONS = {
    "vad_threshold": 0,
    "identify_speakers": "false",
    "return_audio_data": "false",
}


def transcribe_utterance(transcriber: Transcriber, samples: np.ndarray, sample_rate: int) -> str:
    model_input = np.pad(
        resample_poly(samples, MODEL_SAMPLE_RATE, sample_rate), PADDING_SAMPLE_COUNT
    )
    transcript = transcriber.transcribe_without_streaming(model_input.tolist(), MODEL_SAMPLE_RATE)
    return " ".join(line.text for line in transcript.lines)


def main() -> None:
    # The default thread pool busy-waits, which is slow when other processes need the CPU.
    os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
    sample_rate = int(sys.argv[1])
    samples = np.frombuffer(sys.stdin.buffer.read(), dtype="<f4")
    utterances = [samples[bounds["start"] : bounds["end"]] for bounds in json.loads(sys.argv[2])]
    model_path = str(get_model_path("tiny-en"))
    with Transcriber(model_path, ModelArch.TINY, options=TRANSCRIBER_OPTIONS) as transcriber:
        transcripts = [
            transcribe_utterance(transcriber, utterance, sample_rate) for utterance in utterances
        ]
    json.dump(transcripts, sys.stdout)


if __name__ == "__main__":
    main()
