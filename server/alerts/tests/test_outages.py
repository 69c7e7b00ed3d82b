from smtplib import SMTPException
from unittest.mock import patch

from alerts.outages import REPORT_AFTER, record_failure, record_success

SERVICE = "Match source"


def record_lasting_failure(clock):
    record_failure(SERVICE, "status 503")
    clock.shift(REPORT_AFTER)
    record_failure(SERVICE, "status 503")


def test_lasting_failure_is_mailed_with_its_detail(admin_outbox, clock):
    record_lasting_failure(clock)

    assert "status 503" in admin_outbox[0].body


def test_lasting_failure_is_mailed_once(admin_outbox, clock):
    record_lasting_failure(clock)
    record_lasting_failure(clock)

    assert [mail.subject for mail in admin_outbox] == ["[Pennant] Match source is failing"]


def test_recovery_is_mailed_once(admin_outbox, clock):
    record_lasting_failure(clock)

    record_success(SERVICE)
    record_success(SERVICE)

    assert [mail.subject for mail in admin_outbox[1:]] == ["[Pennant] Match source has recovered"]


def test_failures_with_a_success_between_them_are_not_mailed(admin_outbox, clock):
    record_failure(SERVICE, "status 503")
    clock.shift(REPORT_AFTER)
    record_success(SERVICE)
    record_failure(SERVICE, "status 503")

    assert admin_outbox == []


def test_success_of_another_service_does_not_end_the_outage(admin_outbox, clock):
    record_lasting_failure(clock)

    record_success("Push relay")

    assert len(admin_outbox) == 1


def test_mail_server_failure_is_logged_and_not_raised(admin_outbox, clock, caplog):
    with patch("alerts.outages.mail_admins", side_effect=SMTPException):
        record_lasting_failure(clock)

    assert "'Match source is failing' was not sent" in caplog.text
