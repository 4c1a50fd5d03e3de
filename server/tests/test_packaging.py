import shutil
import subprocess
import sys
import zipfile

from tests.support.device import EMAIL, PASSWORD, Device
from tests.support.processes import SERVER_DIRECTORY


def test_wheel_migrates_and_serves_outside_the_checkout(deployment, tmp_path):
    source_directory = tmp_path / "source"
    shutil.copytree(SERVER_DIRECTORY / "tearsheet", source_directory / "tearsheet")
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", source_directory)
    build_command = [
        sys.executable,
        "-m",
        "build",
        "--wheel",
        "--no-isolation",
        "--outdir",
        tmp_path,
    ]
    subprocess.run([*build_command, source_directory], check=True, capture_output=True)
    (wheel_path,) = tmp_path.glob("*.whl")
    with zipfile.ZipFile(wheel_path) as wheel:
        wheel.extractall(tmp_path / "site-packages")

    deployment.working_directory = tmp_path
    deployment.environment["PYTHONPATH"] = str(tmp_path / "site-packages")
    deployment.environment["TEARSHEET_DATA_DIRECTORY"] = str(tmp_path / "new")
    deployment.run_command("db", "upgrade")
    deployment.run_command("accounts", "create", EMAIL, "--password", PASSWORD)
    assert Device(deployment.start_server()).upload().status_code == 201
