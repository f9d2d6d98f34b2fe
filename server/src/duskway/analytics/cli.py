from collections import Counter
from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer

from duskway.analytics.service import list_crash_reports, list_event_totals
from duskway.commands import print_table, run_in_transaction


def show_analytics(
    days: Annotated[int, typer.Option(min=1, max=3650, help="Days to show, today included.")] = 7,
) -> None:
    """Show daily event totals and crash reports, the most frequent crash first."""
    since = datetime.now(UTC).date() - timedelta(days=days - 1)
    totals = run_in_transaction(lambda session: list_event_totals(session, since))
    crashes = run_in_transaction(lambda session: list_crash_reports(session, since))

    print_table(
        ["DATE", "EVENT", "TOTAL"], [(row.received_on, row.event, row.total) for row in totals]
    )
    typer.echo(f"\nCrash reports since {since}: {len(crashes)}")
    occurrences = Counter((crash.platform, crash.app_version, crash.report) for crash in crashes)
    for (platform, app_version, report), count in occurrences.most_common():
        typer.echo(f"\n{count} on {platform} {app_version}\n{report}")
