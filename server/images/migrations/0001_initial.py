import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="RemoteImage",
            fields=[
                ("key", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("url", models.TextField()),
                (
                    "kind",
                    models.CharField(
                        choices=[("PORTRAIT", "Portrait"), ("THUMBNAIL", "Thumbnail")],
                        max_length=16,
                    ),
                ),
                ("file", models.FileField(blank=True, upload_to="images")),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "next_attempt_at",
                    models.DateTimeField(
                        db_index=True, default=django.utils.timezone.now, null=True
                    ),
                ),
                ("last_error", models.TextField(blank=True)),
                ("registered_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
    ]
