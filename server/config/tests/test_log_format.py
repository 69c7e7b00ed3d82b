import json
import logging

from config.log_format import JsonFormatter


def test_message_with_a_newline_stays_one_json_line():
    record = logging.makeLogRecord(
        {"name": "news", "levelname": "INFO", "created": 0, "msg": "title=%s", "args": ("a\nb",)}
    )

    [line] = JsonFormatter().format(record).splitlines()

    assert json.loads(line) == {
        "time": "1970-01-01T00:00:00.000+00:00",
        "level": "INFO",
        "logger": "news",
        "message": "title=a\nb",
    }


def test_exception_is_a_field_of_the_entry():
    record = logging.makeLogRecord({"exc_info": (ValueError, ValueError("minute=-1"), None)})

    assert json.loads(JsonFormatter().format(record))["exception"] == "ValueError: minute=-1"
